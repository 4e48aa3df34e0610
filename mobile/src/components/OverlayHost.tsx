import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { randomId } from '@porchlight/domain/ids';
import { explain } from '../utils/errors';
import { ConfirmDialog } from './ConfirmDialog';
import { ListRow } from './ListRow';
import {
  CoveredContext,
  ModalToastContext,
  OverlaysContext,
  type Overlays,
} from './overlays';
import { Sheet } from './Sheet';
import { Toast } from './Toast';

// iOS drops a picker or dialog that opens while a modal is still leaving.
const MODAL_EXIT_MS = 100;

export function OverlayHost({ children }: { children: ReactNode }) {
  const [modal, setModal] = useState<ReactNode>(null);
  const [toast, setToast] = useState<ReactNode>(null);

  const [toastIsOnModal, setToastIsOnModal] = useState(false);

  const overlays = useMemo<Overlays>(() => {
    let isOpen = false;
    const close = () => {
      isOpen = false;
      setModal(null);
      setToastIsOnModal(false);
    };
    const closeFully = () => {
      close();
      return new Promise<void>(resolve => setTimeout(resolve, MODAL_EXIT_MS));
    };
    const tell: Overlays['tell'] = (text, action) => {
      setToastIsOnModal(isOpen);
      setToast(
        <Toast
          key={randomId()}
          text={text}
          action={action}
          onDismiss={() => setToast(null)}
        />,
      );
    };
    const tellFailure = (error: unknown) => tell(explain(error));
    const present: Overlays['present'] = render => {
      Keyboard.dismiss();
      if (isOpen) {
        close();
        setTimeout(() => present(render), MODAL_EXIT_MS);
      } else {
        isOpen = true;
        setModal(<Fragment key={randomId()}>{render(close)}</Fragment>);
      }
    };

    return {
      tell,
      tellFailure,
      present,
      confirm: question =>
        new Promise(resolve =>
          present(() => (
            <ConfirmDialog
              {...question}
              onAnswer={answer => resolve(closeFully().then(() => answer))}
            />
          )),
        ),
      menu: (title, actions) =>
        present(() => (
          <Sheet title={title} onClose={close}>
            <View>
              {actions
                .filter(action => action !== false)
                .map(({ label, onPress, ...look }) => (
                  <ListRow
                    key={label}
                    title={label}
                    onPress={() =>
                      closeFully().then(onPress).catch(tellFailure)
                    }
                    {...look}
                  />
                ))}
            </View>
          </Sheet>
        )),
    };
  }, []);

  return (
    <OverlaysContext value={overlays}>
      <CoveredContext value={modal !== null}>{children}</CoveredContext>
      <ModalToastContext value={toastIsOnModal && toast}>
        {modal}
      </ModalToastContext>
      {!toastIsOnModal && toast}
    </OverlaysContext>
  );
}
