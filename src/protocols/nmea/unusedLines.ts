// Recognizes traffic that the app does not decode, so that a diagnosis can name it.

const NMEA_2000_HEADERS = ['PCDIN', 'MXPGN', 'PDGY'];

const RAW_NMEA_2000_FORMATS = [
    // Yacht Devices: 10:00:00.000 R 09FD0205 FF 58
    /^\d\d:\d\d:\d\d\.\d{3} [RT] [0-9A-F]{8} /i,
    // Actisense: A000057.067 05FF2 1FD02 FF58
    /^A\d{6}\.\d{3} [0-9A-F]{5} [0-9A-F]{5} /i,
    new RegExp(`^[$!](${NMEA_2000_HEADERS.join('|')}),`, 'i'),
];

export function isRawNmea2000(line: string): boolean {
    return RAW_NMEA_2000_FORMATS.some((format) => format.test(line.trimStart()));
}

export type UnusedKind = 'ais' | 'nmea2000' | 'unused';

export function classifyUnusedHeader(header: string): UnusedKind {
    if (header.endsWith('VDM') || header.endsWith('VDO')) return 'ais';
    return NMEA_2000_HEADERS.includes(header) ? 'nmea2000' : 'unused';
}
