import { limits } from '@porchlight/domain/limits';
import {
  complaintSchema,
  reportReasons,
  type Complaint,
} from '@porchlight/domain/reports';
import { ChoiceField } from '../../../components/Choices';
import { Field } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Submit } from '../../../components/Submit';
import { Typography } from '../../../components/Typography';
import { useDraftForm } from '../../../store/useDraftForm';
import { capitalised } from '../../../utils/wording';

const reasons = reportReasons.map(value => ({
  value,
  label: capitalised(value),
}));

type ReportSheetProps = {
  title: string;
  caseId: string;
  onSubmit(complaint: Complaint): unknown;
  onClose(): void;
};

export function ReportSheet({
  title,
  caseId,
  onSubmit,
  onClose,
}: ReportSheetProps) {
  const form = useDraftForm(`report/${caseId}`, {
    schema: complaintSchema,
    initial: { note: '' },
    onSubmit,
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Typography tone="muted">
        A moderator will look at it. The member won’t learn who reported it.
      </Typography>
      <ChoiceField
        control={form.control}
        name="reason"
        label="Reason"
        options={reasons}
      />
      <Field
        control={form.control}
        name="note"
        label="Note (optional)"
        multiline
        limit={limits.reportNote}
      />
      <Submit form={form} label="Send report" />
    </Sheet>
  );
}
