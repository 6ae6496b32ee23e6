const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** The folders of src/ that do the work for every packet. */
const PACKET_PATH_FOLDERS = [
    'alarms', 'instruments/figure', 'history', 'race', 'calculations', 'live', 'protocols', 'channels', 'utility',
];

function listFiles(folder) {
    const directory = join(__dirname, 'src', folder);
    return readdirSync(directory, { recursive: true }).map((file) => join(directory, file));
}

// An inline require defers loading, but calls `require` at every use of an import. The packet path loads at launch anyway.
const blockList = Object.fromEntries(PACKET_PATH_FOLDERS.flatMap(listFiles).map((file) => [file, true]));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    transformer: {
        getTransformOptions: async () => ({ transform: { inlineRequires: { blockList } } }),
    },
});
