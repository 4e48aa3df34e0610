import { View } from 'react-native';
import { useOverlays } from '../../../components/overlays';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { policies } from './policies';

export function useShowPolicy() {
  const { present } = useOverlays();
  return (name: keyof typeof policies) =>
    present(close => (
      <Sheet title={policies[name].title} onClose={close}>
        {Object.entries(policies[name].sections).map(([heading, text]) => (
          <View key={heading}>
            <Typography role="heading" variant="strong">
              {heading}
            </Typography>
            <Typography tone="muted">{text}</Typography>
          </View>
        ))}
      </Sheet>
    ));
}
