const untranspiled = [
    '(jest-)?react-native[^/]*', '@react-native[^/]*', '@react-navigation', '@gorhom', '@shopify', '@sayem314', '@zoontek',
    'lucide-react-native', '@reduxjs', 'react-redux', 'immer', 'react-freeze', 'd3-[^/]+', 'internmap',
];

const shared = {
    setupFilesAfterEnv: ['<rootDir>/test/jest/timers.js', '<rootDir>/test/jest/containedErrors.js'],
    transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};

module.exports = {
    projects: [
        {
            ...shared,
            displayName: 'node',
            testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
        },
        {
            ...shared,
            displayName: 'android',
            preset: '@react-native/jest-preset',
            haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
            resolver: '<rootDir>/test/jest/resolver.js',
            setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup', '<rootDir>/test/jest/setup.js'],
            testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/native/**/*.test.ts'],
        },
    ],
};
