import { OTHER_SOURCE } from '@/protocols';
import { type DropCause, SOURCE_TYPES, type SourceType } from '@/protocols/types';
import { combine, type Unsubscribe } from '@/utility/Emitter';
import Intake from '../intake';
import type Ports from './Ports';

export const SURVEY_MS = 5000;
export const USUAL_PORTS: readonly number[] = [5001, 10110, 2000, 1456, 1457, 5000, 5010];

const SAMPLE_LINES = 5;
const SAMPLE_LENGTH = 120;

/** Listening that is under way, and what it has heard so far. */
export interface Survey<Report> {
    report(): Report;
    stop: Unsubscribe;
}

export interface TestReport {
    packets: number;
    senders: string[];
    channelIds: number[];
    dropped: number;
    drops: Partial<Record<DropCause, number>>;
    sampleLines: string[];
    looksLike: SourceType | null;
}

export interface Finding {
    port: number;
    sourceType: SourceType;
    address: string;
    channels: number;
}

export interface SearchReport {
    findings: Finding[];
    busyPorts: number[];
}

/** Listens to one port beside the display, without disturbing it. */
export function testPort(ports: Ports, port: number, sourceType: SourceType): Survey<TestReport> {
    const intake = new Intake(sourceType);
    const sampleLines: string[] = [];
    let packets = 0;

    const stop = ports.listen(port, (datagram) => {
        packets++;
        intake.receive(datagram);
        if (sampleLines.length >= SAMPLE_LINES) return;
        const lines = datagram.text.split(/[\r\n]+/).filter(Boolean).slice(0, SAMPLE_LINES - sampleLines.length);
        sampleLines.push(...lines.map((line) => line.slice(0, SAMPLE_LENGTH).replace(/[^\x20-\x7e]/g, '?')));
    }, () => {});

    const report = (): TestReport => ({
        packets,
        senders: intake.senders.addresses(),
        channelIds: intake.readings.channelIds(),
        dropped: intake.dropped,
        drops: { ...intake.drops },
        sampleLines: [...sampleLines],
        looksLike: intake.drops.otherFormat && !intake.dataFrom ? OTHER_SOURCE[sourceType] : null,
    });
    return { report, stop };
}

/** Listens for either format on the usual ports and the current one. It sends nothing. */
export function searchPorts(ports: Ports, currentPort: number): Survey<SearchReport> {
    const busy = new Set<number>();
    const posts = [...new Set([...USUAL_PORTS, currentPort])].map((port) => {
        const intakes = SOURCE_TYPES.map((sourceType) => new Intake(sourceType));
        const stop = ports.listen(
            port,
            (datagram) => intakes.forEach((intake) => intake.receive(datagram)),
            (error) => (error ? busy.add(port) : busy.delete(port)),
        );
        return { port, intakes, stop };
    });

    const report = (): SearchReport => ({
        findings: posts.flatMap(({ port, intakes }) => intakes.flatMap(({ sourceType, dataFrom, readings }) => (
            dataFrom ? [{ port, sourceType, address: dataFrom, channels: readings.channelIds().length }] : []
        ))),
        busyPorts: [...busy],
    });
    return { report, stop: combine(posts.map(({ stop }) => stop)) };
}
