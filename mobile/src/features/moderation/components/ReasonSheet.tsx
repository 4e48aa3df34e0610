import { z } from 'zod/v3';
import { limits } from '@porchlight/domain/limits';
import { moderatorReasonSchema } from '@porchlight/domain/reports';
import { Field } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Submit } from '../../../components/Submit';
import { useCheckedForm } from '../../../components/useCheckedForm';

type ReasonSheetProps = {
  title: string;
  label: string;
  onSubmit(reason: string): Promise<void>;
  onClose(): void;
};

/** Asks a moderator why, before an act that the member is told of. */
export function ReasonSheet({
  title,
  label,
  onSubmit,
  onClose,
}: ReasonSheetProps) {
  const form = useCheckedForm({
    schema: z.object({ reason: moderatorReasonSchema }),
    initial: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason).then(onClose),
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <Field
        control={form.control}
        name="reason"
        label="Reason"
        hint="The member will see it."
        limit={limits.moderatorReason}
      />
      <Submit form={form} look="danger" label={label} />
    </Sheet>
  );
}
