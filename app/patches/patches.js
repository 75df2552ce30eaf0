// Changes to the native source of libraries. Each replaces a text that occurs once in its file.

const after = (anchor, addition) => [anchor, anchor + addition];
const before = (anchor, addition) => [anchor, addition + anchor];

const STORAGE = '@react-native-async-storage/async-storage';
const STORAGE_KOTLIN = `${STORAGE}/android/src/main/kotlin/org/asyncstorage/storage`;
const FILES = '@dr.pogodin/react-native-fs';

/** Room runs SQLite's log at `synchronous=NORMAL`, so a power cut could undo a resolved write. */
const durableStore = {
  [`${STORAGE_KOTLIN}/StorageRegistry.kt`]: [
    after(
      'RNStorage(storage, name)',
      '.also { it.wal = java.io.File(ctx.filesDir, "async-storage/databases/$name/$name.sqlite-wal") }',
    ),
  ],
  [`${STORAGE_KOTLIN}/RNStorage.kt`]: [
    before(
      '    fun get(rnKeys: ReadableArray',
      `    @Volatile var wal: java.io.File? = null

    private fun flush() {
        wal?.takeIf { it.exists() }?.inputStream()?.use { it.fd.sync() }
    }

`,
    ),
    after('db.setValues(entries).toRNResults()\n', '            flush()\n'),
    after('db.removeValues(keys.toKeyList())\n', '            flush()\n'),
  ],
  [`${STORAGE}/apple/storage/StorageRegistry.swift`]: [
    after(
      'RNStorage(db: storage)\n',
      '                rnStorage.wal = NSHomeDirectory() + "/Library/Application Support/async-storage/databases/\\(dbName)/\\(dbName).sqlite-wal"\n',
    ),
  ],
  [`${STORAGE}/apple/storage/RNStorage.swift`]: [
    after(
      'private let db: SharedStorage\n',
      `        var wal = ""

        private func flush() throws {
            guard let file = FileHandle(forUpdatingAtPath: wal) else { return }
            defer { try? file.close() }
            if fcntl(file.fileDescriptor, F_FULLFSYNC) == -1 { try file.synchronize() }
        }
`,
    ),
    after('self.db.setValues(entries: entries)\n', '                try self.flush()\n'),
    after('self.db.removeValues(keys: keys)\n', '                try self.flush()\n'),
  ],
};

/** No file library flushes. A kept photo is moved into place, so the move does it. */
const durableFiles = {
  [`${FILES}/android/src/main/java/com/drpogodin/reactnativefs/ReactNativeFsModule.kt`]: [
    after(
      '}.execute(filepath, destPath)\n            } else {\n',
      `                for (path in listOfNotNull(destPath, File(destPath).parent)) {
                    val file = android.system.Os.open(path, android.system.OsConstants.O_RDONLY, 0)
                    try { android.system.Os.fsync(file) } finally { android.system.Os.close(file) }
                }
`,
    ),
  ],
  [`${FILES}/ios/ReactNativeFs.mm`]: [
    after('#import "ReactNativeFs.h"\n', '#import <fcntl.h>\n#import <unistd.h>\n'),
    after(
      '[manager moveItemAtPath:from toPath:into error:&error];\n',
      `    int moved = open(into.fileSystemRepresentation, O_RDONLY);
    if (moved >= 0) { fcntl(moved, F_FULLFSYNC); close(moved); }
`,
    ),
  ],
};

/**
 * The library tracks in the background only if it has itself asked for "Always" permission, and
 * lets iOS pause updates for good during a long meeting.
 */
const backgroundTracking = {
  '@react-native-community/geolocation/ios/RNCGeolocation.mm': [
    after(
      '  _locationManager.desiredAccuracy = desiredAccuracy;\n',
      `  [self enableBackgroundLocationUpdates];
  _locationManager.pausesLocationUpdatesAutomatically = NO;
  _locationManager.showsBackgroundLocationIndicator = YES;
`,
    ),
  ],
};

/** It previews a PDF from the root controller, which shows nothing while a `Modal` is open. */
const previewOverModals = {
  'react-native-blob-util/ios/ReactNativeBlobUtil/ReactNativeBlobUtil.mm': [
    [
      'return window.rootViewController;',
      `UIViewController *top = window.rootViewController;
    while (top.presentedViewController) top = top.presentedViewController;
    return top;`,
    ],
  ],
};

/** Android scans frames of 640 by 480 pixels, too few for the dense code of an Aadhaar card. */
const denseCodes = {
  'react-native-camera-kit/android/src/main/java/com/rncamerakit/CKCamera.kt': [
    [
      'STRATEGY_KEEP_ONLY_LATEST)\n            .setTargetAspectRatio(previewAspectRatio)',
      'STRATEGY_KEEP_ONLY_LATEST)\n            .setTargetResolution(android.util.Size(1080, 1440))',
    ],
  ],
};

module.exports = {
  ...durableStore,
  ...durableFiles,
  ...backgroundTracking,
  ...previewOverModals,
  ...denseCodes,
};
