module.exports = {
    // Omits a check in every constructor that only rejects a call without `new`.
    assumptions: { noClassCalls: true },
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['module-resolver', { alias: { '@': './src' } }],
        'react-native-worklets/plugin',
    ],
};
