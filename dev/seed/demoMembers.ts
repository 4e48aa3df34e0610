import { addMember, unusedCodeOf, type Actor } from './actors';

export type DemoMembers = Awaited<ReturnType<typeof addDemoMembers>>;

const invite = async (
  inviter: Actor,
  handle: string,
  name: string,
  bio: string,
) => addMember(name, { handle, bio, code: await unusedCodeOf(inviter.id) });

export async function addDemoMembers(avatars: string[]) {
  const mina = await addMember('Mina Park', {
    handle: 'mina',
    bio: 'Librarian. I keep the porch swept.',
    moderator: true,
  });
  const yasmin = await invite(
    mina,
    'yasmin',
    'Yasmin Okafor',
    'Early swimmer, late reader. Flat 4, by the canal.',
  );
  const radio = await invite(
    mina,
    'town_radio',
    'Town Radio',
    'The news from round here, in under five minutes.',
  );
  const market = await invite(
    mina,
    'night_market',
    'Night Market',
    'Fridays from dusk. Follow the lanterns.',
  );
  const tom = await invite(
    yasmin,
    'tom',
    'Tom Reyes',
    'Runs slowly, fixes bikes quickly.',
  );
  const noor = await invite(tom, 'noor', 'Noor Haddad', 'Just moved in.');
  const bakery = await invite(
    market,
    'corner_bakery',
    'Corner Bakery',
    'Up at four so you don’t have to be.',
  );
  const garden = await invite(
    radio,
    'zoe',
    'Zoë Lindqvist',
    'Plot 12. Ask me about courgettes.',
  );

  for (const [index, { id, name, bio, write }] of [
    bakery,
    radio,
    garden,
    market,
  ].entries()) {
    await write(
      {
        act: 'profile',
        id,
        profile: { displayName: name, bio },
        removesAvatar: false,
      },
      { media: [{ type: 'image', url: avatars[index] ?? '' }] },
    );
  }
  return { mina, yasmin, radio, market, tom, noor, bakery, garden };
}
