import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@porchlight/domain/places';
import { Typography } from '../../../components/Typography';
import { useDevice } from '../../../device/device';
import type { MapCanvasHandle, Region } from '../../../device/map';
import { arrange } from '../../../theme/arrange';
import { colors, radii, space } from '../../../theme/tokens';
import { distanceMetres, positionLabel, regionAround } from '../lib/geography';

const STREET_SPAN = 0.008;
const PIN_HEIGHT = 40;

// A map rounds its centre to a pixel, which is no move by the member.
const isElsewhere = (a: Position, b: Position) => distanceMetres(a, b) > 4;

type PositionPickerProps = {
  position: Position;
  /** With it the member pans the map under the pin. Without it the map is still. */
  onChange?(position: Position): void;
};

export function PositionPicker({ position, onChange }: PositionPickerProps) {
  const { MapCanvas } = useDevice();
  const canvas = useRef<MapCanvasHandle>(null);
  const pinned = useRef(position);

  useEffect(() => {
    if (isElsewhere(position, pinned.current)) {
      pinned.current = position;
      canvas.current?.moveTo(regionAround(position, STREET_SPAN));
    }
  }, [position]);

  function settle({ lat, lng }: Region) {
    if (onChange && isElsewhere({ lat, lng }, pinned.current)) {
      pinned.current = { lat, lng };
      onChange(pinned.current);
    }
  }

  return (
    <View style={styles.picker}>
      {MapCanvas && (
        <View style={styles.frame}>
          <MapCanvas
            ref={canvas}
            label={
              onChange
                ? 'Move the map to place the pin'
                : 'Map around the place'
            }
            initialRegion={regionAround(position, STREET_SPAN)}
            still={!onChange}
            onRegionChange={settle}
          />
          <View
            aria-hidden
            style={[StyleSheet.absoluteFill, arrange.centre, styles.pin]}
          >
            <MapPin
              size={PIN_HEIGHT}
              color={colors.onLamp}
              fill={colors.lamp}
              strokeWidth={1.5}
            />
          </View>
        </View>
      )}
      <Typography variant="caption" tone="muted">
        {positionLabel(position)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  frame: {
    height: 180,
    overflow: 'hidden',
    borderRadius: radii.media,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // Lifts the pin until its tip is on the centre.
  pin: { paddingBottom: PIN_HEIGHT - space.sm, pointerEvents: 'none' },
});
