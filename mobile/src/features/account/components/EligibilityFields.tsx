import dayjs from 'dayjs';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { View } from 'react-native';
import { localDay } from '@porchlight/domain/age';
import { DateField } from '../../../components/DateField';
import { FieldFrame } from '../../../components/FieldFrame';
import { ListRow } from '../../../components/ListRow';
import { PillButton } from '../../../components/PillButton';
import { arrange } from '../../../theme/arrange';
import { colors } from '../../../theme/tokens';
import { useShowPolicy } from '../lib/useShowPolicy';

export const noEligibility = { birthDate: '', acceptsRules: false };

export function EligibilityFields<Values extends typeof noEligibility>({
  control,
}: {
  control: Control<Values>;
}) {
  const birthDate = useController({
    control,
    name: 'birthDate' as FieldPath<Values>,
  });
  const accepts = useController({
    control,
    name: 'acceptsRules' as FieldPath<Values>,
  });
  const showPolicy = useShowPolicy();
  const born = birthDate.field.value
    ? dayjs(String(birthDate.field.value))
    : undefined;
  const Box = accepts.field.value ? SquareCheck : Square;

  return (
    <>
      <DateField
        label="Birth date"
        hint="Other members never see it."
        mode="date"
        text={born?.format('D MMMM YYYY')}
        value={born?.toDate() ?? new Date(2000, 0, 1)}
        maximum={new Date()}
        error={birthDate.fieldState.error?.message}
        onPick={date => birthDate.field.onChange(localDay(date))}
      />
      <FieldFrame error={accepts.fieldState.error?.message}>
        <ListRow
          role="checkbox"
          aria-checked={!!accepts.field.value}
          title="I accept the community rules"
          leading={<Box color={colors.lamp} />}
          onPress={() => accepts.field.onChange(!accepts.field.value)}
        />
        <View style={arrange.wrap}>
          <PillButton
            compact
            look="quiet"
            label="Read the rules"
            onPress={() => showPolicy('rules')}
          />
          <PillButton
            compact
            look="quiet"
            label="Privacy notice"
            onPress={() => showPolicy('privacy')}
          />
        </View>
      </FieldFrame>
    </>
  );
}
