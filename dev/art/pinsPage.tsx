import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { placeCategories } from '@porchlight/domain/places';
import { Typography } from '../../mobile/src/components/Typography';
import {
  clusterSteps,
  PIN_SIZE,
  type PinName,
} from '../../mobile/src/device/map';
import { CategoryDisc } from '../../mobile/src/features/map/components/CategoryDisc';
import { arrange } from '../../mobile/src/theme/arrange';
import { colors, fonts, radii, sizes } from '../../mobile/src/theme/tokens';

type PinProps = { name: PinName; children: ReactNode };

function Pin({ name, children }: PinProps) {
  return (
    <View id={name} role="img" style={[arrange.centre, styles.pin]}>
      <View style={styles.rim}>{children}</View>
      {name.endsWith('meetup') && (
        <View style={[arrange.centre, styles.mark]}>
          <CalendarDays size={12} strokeWidth={2.5} color={colors.onLamp} />
        </View>
      )}
    </View>
  );
}

function Pins() {
  return (
    <View style={arrange.wrap}>
      {placeCategories.flatMap(category =>
        (['', '-meetup', '-pending'] as const).map(state => (
          <Pin key={category + state} name={`${category}${state}`}>
            <CategoryDisc category={category} pending={state === '-pending'} />
          </Pin>
        )),
      )}
      {clusterSteps.map(step => (
        <Pin key={step} name={`cluster-${step}`}>
          <View style={[arrange.centre, styles.cluster]}>
            <Typography
              variant={step < 100 ? 'heading' : 'label'}
              tone="lamp"
              style={styles.count}
            >
              {step < 10 ? step : `${step}+`}
            </Typography>
          </View>
        </Pin>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_SIZE, height: PIN_SIZE },
  rim: {
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.ground,
    transform: [{ scale: 0.84 }],
  },
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.lamp,
  },
  cluster: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.lamp,
    backgroundColor: colors.fill,
  },
  count: { fontFamily: fonts.heavy },
});

createRoot(document.body).render(<Pins />);
