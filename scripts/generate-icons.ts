// Lists the Material Design icons whose names appear in the app's source.
// The whole set's 7,000 names would add 250 KB to a phone's bytecode.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { filesUnder } from './build/target';

const APP = 'apps/mobile';

const all: Record<string, number> = createRequire(resolve(APP, 'package.json'))(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json'
);
const quoted = new Set(
  filesUnder(APP)
    .filter(file => /\.tsx?$/.test(file))
    .flatMap(
      file => readFileSync(file, 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g) ?? []
    )
);
const used = Object.entries(all).filter(([name]) => quoted.has(name));

writeFileSync(
  `${APP}/components/ui/icons.generated.json`,
  `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`
);
