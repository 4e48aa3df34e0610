import { readdirSync, readFileSync } from 'node:fs';

const adapters = 'mobile/src/device/native';
const read = file => readFileSync(file, 'utf8');

const handlers = read('mobile/ios/Podfile')
  .match(/^setup_permissions\((.+)\)/m)[1]
  .match(/\w+/g)
  .map(name =>
    read(
      `node_modules/react-native-permissions/ios/${name}/RNPermissionHandler${name}.mm`,
    ),
  )
  .join('\n');

test('the Podfile has a handler for each permission that is asked for, and no other', () => {
  const asked = readdirSync(adapters, { recursive: true })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap(file => read(`${adapters}/${file}`).match(/(?<=IOS\.)\w+/g) ?? []);
  const handled = handlers.match(/(?<=ios\.permission\.)\w+/g);
  expect(new Set(handled)).toEqual(new Set(asked));
});

test.each(handlers.match(/NS\w+UsageDescription/g))(
  'Info.plist gives a reason for %s',
  key => {
    expect(read('mobile/ios/Porchlight/Info.plist')).toMatch(
      new RegExp(`<key>${key}</key>\\s*<string>\\w`),
    );
  },
);
