/** The cheapest tier that includes each feature. */
export const FEATURE_TIERS = {
    basicChannels: 'free',
    allChannels: 'subscription',
    pages: 'subscription',
    gridSizes: 'subscription',
    tileLayout: 'subscription',
    dial: 'subscription',
    graphs: 'subscription',
    comparisons: 'subscription',
    followRace: 'subscription',
    layoutImport: 'subscription',
    commands: 'subscription',
    boat: 'subscription',
    start: 'subscription',
    alarms: 'subscription',
} as const;

export type Feature = keyof typeof FEATURE_TIERS;
