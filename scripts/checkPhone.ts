// Checks what can be checked of the phone builds without an SDK. It reads what bundlePhone.ts wrote.
import assert from 'node:assert/strict';
import {existsSync, readFileSync, readdirSync, statSync} from 'node:fs';
import app from '../app.json';
import manifest from '../package.json';
import {PLATFORMS} from '../test/phone/harness/windows';
import {OUT, reactNative, run} from './phoneTools';

const NOT_FOR_RELEASE =
  /^(dev|test|e2e|scripts)\/|node_modules\/(react-native-web|react-dom)\//;

const read = (path: string): string => readFileSync(path, 'utf8');

const nativeLibraries = Object.keys(manifest.dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

const checkSettings = (): void => {
  const xcodeProject = read('ios/Tallyward.xcodeproj/project.pbxproj');
  const versions = [
    ...`${xcodeProject}${read('android/app/build.gradle')}`.matchAll(
      /(?:MARKETING_VERSION = |versionName ")([\d.]+)/g,
    ),
  ];
  assert.deepEqual(
    new Set([manifest.version, ...versions.map(match => match[1])]),
    new Set([app.version]),
  );
  for (const font of readdirSync('assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  )) {
    assert(
      read('ios/Tallyward/Info.plist').includes(font) &&
        xcodeProject.includes(`${font} in Resources`),
      `${font} is not registered on iOS`,
    );
  }
  console.log(`Version ${app.version} everywhere; fonts registered`);
};

const checkAutolinking = (): void => {
  const {dependencies} = JSON.parse(reactNative('config'));
  const unlinked = nativeLibraries.filter(
    name =>
      !PLATFORMS.every(platform => dependencies[name]?.platforms[platform]),
  );
  assert.deepEqual(unlinked, []);
  console.log(
    `Autolinking finds all ${nativeLibraries.length} native libraries`,
  );
};

const checkCodegen = (platform: string): void => {
  const folder = `${OUT}/codegen-${platform}`;
  reactNative(`codegen --platform ${platform} --outputPath ${folder}`);
  const generated = readdirSync(folder, {recursive: true}).join();
  const specs = nativeLibraries.flatMap(
    name =>
      JSON.parse(read(`node_modules/${name}/package.json`)).codegenConfig
        ?.name ?? [],
  );
  assert.deepEqual(
    specs.filter(spec => !generated.includes(spec)),
    [],
  );
  console.log(`${platform}: codegen ran for ${specs.length} libraries`);
};

const checkBundle = (platform: string): void => {
  const bundle = `${OUT}/${platform}.js`;
  const sources: string[] = JSON.parse(read(`${bundle}.map`)).sources.map(
    (source: string) => source.replace(`${process.cwd()}/`, ''),
  );
  assert(
    sources.includes('src/native/Viewfinder.tsx') &&
      sources.includes('assets/rules.json'),
  );
  assert.deepEqual(
    sources.filter(source => NOT_FOR_RELEASE.test(source)),
    [],
  );
  const linux = process.platform === 'linux';
  // The Linux compiler is published for x86-64 only.
  const emulator = linux && process.arch !== 'x64' ? ['qemu-x86_64'] : [];
  run(
    ...emulator,
    `node_modules/hermes-compiler/hermesc/${linux ? 'linux64' : 'osx'}-bin/hermesc`,
    ...`-w -O -emit-binary -output-source-map -out ${bundle}.hbc ${bundle}`.split(
      ' ',
    ),
  );
  console.log(
    `${platform}: ${sources.length} modules, ${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
};

checkSettings();
checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkBundle);
