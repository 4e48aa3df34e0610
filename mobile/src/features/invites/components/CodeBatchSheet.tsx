import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { z } from 'zod/v3';
import { randomId } from '@porchlight/domain/ids';
import { limits } from '@porchlight/domain/limits';
import { ChoiceField } from '../../../components/Choices';
import { PillButton } from '../../../components/PillButton';
import { Sheet } from '../../../components/Sheet';
import { Submit } from '../../../components/Submit';
import { Typography } from '../../../components/Typography';
import { useAction } from '../../../components/useAction';
import { useCheckedForm } from '../../../components/useCheckedForm';
import { useDevice } from '../../../device/device';
import { useRuntime } from '../../../store/hooks';

const counts = [5, 10, 25, limits.codeBatch]
  .map(String)
  .map(value => ({ value, label: value }));

export function CodeBatchSheet({ onClose }: { onClose(): void }) {
  const { call } = useRuntime();
  const device = useDevice();
  const [batchId] = useState(() => randomId());
  const [codes, setCodes] = useState<string[]>([]);
  const share = useAction(() => device.share(codes.join('\n')));

  const form = useCheckedForm({
    schema: z.object({ count: z.string() }),
    initial: { count: '10' },
    onSubmit: async ({ count }) =>
      setCodes(
        (await call('makeInviteCodes', { batchId, count: Number(count) }))
          .codes,
      ),
  });

  return (
    <Sheet title="Make invite codes" onClose={onClose}>
      {codes.length > 0 ? (
        <>
          <Typography selectable variant="strong">
            {codes.join('   ')}
          </Typography>
          <Typography tone="muted">They are also in My invites.</Typography>
          <PillButton icon={Share} label="Share all" onPress={share.run} />
        </>
      ) : (
        <>
          <ChoiceField
            control={form.control}
            name="count"
            label="How many"
            options={counts}
          />
          <Submit form={form} label="Make codes" />
        </>
      )}
    </Sheet>
  );
}
