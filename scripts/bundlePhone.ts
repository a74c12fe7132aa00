import {mkdirSync, rmSync} from 'node:fs';
import {PLATFORMS} from '../test/phone/harness/windows';
import {OUT, reactNative} from './phoneTools';

rmSync(OUT, {recursive: true, force: true});
mkdirSync(OUT, {recursive: true});
for (const platform of PLATFORMS) {
  const bundle = `${OUT}/${platform}.js`;
  reactNative(
    `bundle --platform ${platform} --dev false --minify false --entry-file index.js --assets-dest ${OUT}/${platform} --bundle-output ${bundle} --sourcemap-output ${bundle}.map`,
  );
  console.log(`Built ${bundle}`);
}
