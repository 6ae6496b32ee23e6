import type { ReactElement } from 'react';
import { Stack } from '@/components/Layout';
import Segmented from '@/components/Segmented';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { BRIGHTNESS_CHOICES, setBrightness } from '@/store/dimmer';
import { changeSettings } from '@/store/settings';
import { PALETTE_NAMES } from '@/store/settings/types';

function describeBrightness(brightness: number | null): string {
    if (brightness === null) return t('brightness-system');
    return t('percent', { count: Math.round(brightness * 100) });
}

export default function LightingFields(): ReactElement {
    const dispatch = useAppDispatch();
    return (
        <Stack $gap={12}>
            <Segmented
                label={t('palette')}
                choices={PALETTE_NAMES}
                value={useAppSelector((state) => state.settings.palette)}
                describe={(name) => t(`palette-${name}`)}
                onChange={(palette) => dispatch(changeSettings({ palette }))}
            />
            <Segmented
                label={t('brightness')}
                choices={BRIGHTNESS_CHOICES}
                value={useAppSelector((state) => state.dimmer.brightness)}
                describe={describeBrightness}
                onChange={(brightness) => dispatch(setBrightness(brightness))}
            />
        </Stack>
    );
}
