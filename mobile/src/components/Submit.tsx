import type { ButtonLook } from './buttonLooks';
import { Notice } from './Notice';
import { PillButton } from './PillButton';

type SubmitProps = {
  form: { busy: boolean; failure?: string; submit(): unknown };
  label: string;
  look?: ButtonLook;
};

/** A form's button, under the reason why its last try failed. */
export function Submit({ form, ...button }: SubmitProps) {
  return (
    <>
      <Notice text={form.failure} />
      <PillButton busy={form.busy} onPress={form.submit} {...button} />
    </>
  );
}
