import { countCharacters, fitsLimit, tidyText } from '@porchlight/domain/text';
import { Typography } from './Typography';

type CharacterCounterProps = { text: string; limit: number };

export function CharacterCounter({ text, limit }: CharacterCounterProps) {
  const tidy = tidyText(text);
  return (
    <Typography
      variant="caption"
      tone={fitsLimit(tidy, limit) ? 'soft' : 'danger'}
    >
      {countCharacters(tidy).toLocaleString('en')} /{' '}
      {limit.toLocaleString('en')}
    </Typography>
  );
}
