import { STALE_AFTER_MS } from '@/live/freshness';
import type { LinkStatus } from '@/live/types';
import diagnoseSource, { getTcpState, type Observation } from '@/sources/diagnosis';
import type { NetworkConfig } from '@/sources/types';
import { getErrorCount } from '@/utility/errors';
import ObservableValue from '@/utility/ObservableValue';
import sameFields from '@/utility/sameFields';
import type Receiver from './Receiver';
import type { BoatChoice, LinkProblem } from './types';

export interface Receivers {
    network: Receiver<NetworkConfig>;
    /** The receiver whose readings are shown. It is `network`, except during Demo. */
    displayed: Receiver;
}

/** Unused lines often arrive first, such as satellites before the fix. */
const UNUSABLE_DATA_TIMEOUT_MS = 2500;

const INITIAL_STATUS: LinkStatus = {
    health: 'lost',
    onWifi: true,
    packetsPerSecond: 0,
    tcpState: null,
    droppedCount: 0,
    exceptionCount: 0,
};

function observeNetwork({ network }: Receivers, now: number): Observation {
    return {
        config: network.config,
        status: network.subscription.source.status.get(),
        decoder: network.pipeline.decoder,
        since: now - STALE_AFTER_MS,
    };
}

function findProblem(receivers: Receivers, now: number): LinkProblem | null {
    const { network, displayed } = receivers;
    const diagnosis = diagnoseSource(observeNetwork(receivers, now));

    // While the network is not displayed, its only problem is that it has data to display.
    if (displayed !== network) {
        if (diagnosis?.kind === 'otherFormat') return { ...diagnosis, kind: 'boatHeard' };
        const { sourceType } = network.pipeline.decoder.format;
        return diagnosis ? null : { kind: 'boatHeard', sourceType };
    }
    const isNewTraffic = now - network.monitor.receivingSince < UNUSABLE_DATA_TIMEOUT_MS;
    const isPremature = diagnosis?.kind === 'traffic' && isNewTraffic;
    return isPremature ? { kind: 'noData', port: network.config.port } : diagnosis;
}

function findBoatChoice({ pipeline }: Receiver, now: number): BoatChoice | null {
    const { boatSelector } = pipeline.processor;
    const { selectedAddress } = boatSelector;
    const [otherAddress] = boatSelector.getOtherBoats(now);
    return selectedAddress && otherAddress ? { selectedAddress, otherAddress } : null;
}

/** The observable state of the connection, for the status bar and the banners. */
export default class Link {
    readonly status = new ObservableValue(INITIAL_STATUS, sameFields);
    readonly problem = new ObservableValue<LinkProblem | null>(null, sameFields);
    readonly boatChoice = new ObservableValue<BoatChoice | null>(null, sameFields);
    /** The address of the selected Expedition sender. */
    readonly senderAddress = new ObservableValue<string | null>(null);
    isWifiConnected = true;

    updateStatus(receivers: Receivers, now: number): void {
        const { network, displayed } = receivers;
        this.status.set({
            ...displayed.monitor.measureStatus(now, this.isWifiConnected),
            tcpState: displayed === network ? getTcpState(observeNetwork(receivers, now)) : null,
            droppedCount: network.pipeline.decoder.statistics.droppedCount,
            exceptionCount: getErrorCount(),
        });
        this.problem.set(findProblem(receivers, now));
        this.boatChoice.set(findBoatChoice(displayed, now));
        this.senderAddress.set(network.pipeline.processor.boatSelector.selectedAddress);
    }
}
