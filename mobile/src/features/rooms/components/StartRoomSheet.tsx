import { useState } from 'react';
import { z } from 'zod/v3';
import { newOwnedId } from '@porchlight/domain/ids';
import { limits } from '@porchlight/domain/limits';
import { roomTitleSchema } from '@porchlight/domain/rooms';
import { Field } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Submit } from '../../../components/Submit';
import { useCheckedForm } from '../../../components/useCheckedForm';
import { useRuntime } from '../../../store/hooks';

type StartRoomSheetProps = {
  onStarted(roomId: string): Promise<void>;
  onClose(): void;
};

export function StartRoomSheet({ onStarted, onClose }: StartRoomSheetProps) {
  const { me, call } = useRuntime();
  const [roomId] = useState(() => newOwnedId(me));

  const form = useCheckedForm({
    schema: z.object({ title: roomTitleSchema }),
    initial: { title: '' },
    async onSubmit({ title }) {
      await call('startRoom', { roomId, title });
      onClose();
      await onStarted(roomId);
    },
  });

  return (
    <Sheet title="Start a room" onClose={onClose}>
      <Field
        control={form.control}
        name="title"
        label="Title"
        placeholder="What shall we talk about?"
        hint="Any member can listen. Your microphone stays off until you unmute."
        limit={limits.roomTitle}
        onSubmitEditing={form.submit}
      />
      <Submit form={form} label="Go live" />
    </Sheet>
  );
}
