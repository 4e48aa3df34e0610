import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useMember } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { useOpenProfile } from '../../../utils/routes';
import { timeSince } from '../../../utils/wording';
import { useName } from '../lib/useName';
import { useForeground } from '../../../utils/useForeground';
import { MemberAvatar } from './MemberAvatar';

type BylineProps = {
  memberId: string;
  at?: number;
  edited?: boolean;
  small?: boolean;
};

/** A member's avatar, name and handle, which open their profile. */
export function Byline({ memberId, at, edited, small }: BylineProps) {
  const handle = useMember(memberId)?.handle;
  const name = useName(memberId);
  const openProfile = useOpenProfile();
  // Renders again on a return to the app, when "now" may be hours ago.
  useForeground();
  const facts = [at && timeSince(at), edited && 'edited'].filter(Boolean);

  return (
    <Tappable
      onPress={() => openProfile(memberId)}
      style={[arrange.row, arrange.shrink, arrange.touchable]}
    >
      <MemberAvatar id={memberId} size={small ? 'small' : 'medium'} />
      <View style={arrange.shrink}>
        <Typography variant="strong" numberOfLines={1}>
          {name}
        </Typography>
        <View style={styles.facts}>
          <Typography
            variant="caption"
            tone="soft"
            numberOfLines={1}
            style={arrange.shrink}
          >
            {handle && `@${handle}`}
          </Typography>
          <Typography variant="caption" tone="soft">
            {facts.map(fact => ` · ${fact}`.replaceAll(' ', '\u00a0'))}
          </Typography>
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({ facts: { flexDirection: 'row' } });
