// Checks what can be checked of the phone app without the Android SDK or Xcode.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';

const require = createRequire(import.meta.url);

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const PLATFORMS = ['android', 'ios'];
const NON_RELEASE_DIRECTORIES = ['dev', 'web', '__tests__', 'e2e'];
const HERMES_PATH_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const IOS_INFO = 'ios/Rostrum/Info.plist';
const IOS_PROJECT = 'ios/Rostrum.xcodeproj/project.pbxproj';
const REQUIRED_TEXT_BY_FILE = {
  [ANDROID_MANIFEST]: [
    'android:allowBackup="false"',
    'android:usesCleartextTraffic="${usesCleartextTraffic}"',
    'android:scheme="rostrum"',
    'android:foregroundServiceType="microphone|mediaPlayback"',
    'android.permission.CAMERA',
    'android.permission.RECORD_AUDIO',
  ],
  'android/app/build.gradle': [
    'signingConfig signingConfigs.release',
    'checkApiUrl.mjs',
  ],
  'android/app/src/main/java/org/rostrum/app/MainApplication.kt': [
    'jsMainModulePath = "dev/index"',
  ],
  [IOS_INFO]: [
    '<string>rostrum</string>',
    '<string>audio</string>',
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'MaterialDesignIcons.ttf',
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  ],
  [IOS_PROJECT]: [
    'PrivacyInfo.xcprivacy in Resources',
    'SceneDelegate.swift in Sources',
    'checkApiUrl.mjs',
  ],
  'ios/Rostrum/AppDelegate.swift': ['forBundleRoot: "dev/index"'],
};

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

function runCommand(executablePath, commandArguments) {
  return execFileSync(executablePath, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function runReactNative(command, options = {}) {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runCommand(process.execPath, [cliPath, command, ...flags]);
}

function requireText(relativePath, text) {
  assert(
    readProjectFile(relativePath).includes(text),
    `${relativePath} does not contain ${text}`
  );
}

function checkProjectFiles() {
  for (const [relativePath, texts] of Object.entries(REQUIRED_TEXT_BY_FILE)) {
    texts.forEach((text) => requireText(relativePath, text));
  }
  const fontNames = fs
    .readdirSync(path.join(ROOT_DIRECTORY, 'assets/fonts'))
    .filter((name) => name.endsWith('.ttf'));
  for (const fontName of fontNames) {
    requireText(IOS_INFO, fontName);
    requireText(IOS_PROJECT, `${fontName} in Resources`);
  }
  console.log(`Project files: configured, with ${fontNames.length} fonts`);
}

function checkAutolinking() {
  const config = JSON.parse(runReactNative('config'));
  const nativePackageNames = Object.keys(
    JSON.parse(readProjectFile('package.json')).dependencies
  ).filter((name) =>
    fs.existsSync(path.join(ROOT_DIRECTORY, 'node_modules', name, 'android'))
  );
  for (const platform of PLATFORMS) {
    assert(config.project[platform], `The ${platform} project was not found`);
    for (const name of nativePackageNames) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`
      );
    }
  }
  console.log(`Autolinking: ${nativePackageNames.length} libraries`);
}

function checkCodegen(outputDirectory) {
  runReactNative('codegen', {
    platform: 'all',
    outputPath: path.join(outputDirectory, 'codegen'),
  });
  console.log('Codegen: passed');
}

function checkBundleSources(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const relativePaths = sources.map((source) =>
    path.relative(ROOT_DIRECTORY, source)
  );
  assert(
    relativePaths.includes('index.js'),
    `${sourceMapPath} does not list index.js`
  );
  assert.deepEqual(
    relativePaths.filter((relativePath) =>
      NON_RELEASE_DIRECTORIES.includes(relativePath.split(path.sep)[0])
    ),
    [],
    `A release bundle must hold nothing from ${NON_RELEASE_DIRECTORIES.join(', ')}`
  );
}

function compileBytecode(bundlePath) {
  const compilerPath = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMES_PATH_BY_HOST[process.platform]
  );
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-O', '-w', '-emit-binary', '-out', bytecodePath];
  runCommand(compilerPath, [...flags, bundlePath]);
  return fs.statSync(bytecodePath).size;
}

function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', {
    'platform': platform,
    'dev': 'false',
    // As in the Gradle and Xcode builds, which leave minification to Hermes.
    'minify': 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(outputDirectory, platform),
  });
  checkBundleSources(sourceMapPath);
  const megabytes = (compileBytecode(bundlePath) / 1e6).toFixed(1);
  console.log(`Release bundle (${platform}): ${megabytes} MB of bytecode`);
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rostrum-'));
try {
  checkProjectFiles();
  checkAutolinking();
  checkCodegen(outputDirectory);
  for (const platform of PLATFORMS) {
    checkReleaseBundle(platform, outputDirectory);
  }
} catch (error) {
  console.error(error.stdout ?? '', error.message);
  process.exitCode = 1;
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
