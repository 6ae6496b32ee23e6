import createPipeline, { expectValues } from '../../../test/pipeline';
import { nmea } from '../../../test/lines';

test.each([
    ['WIMWV,10,R,23.0,S,A', { AWS: 19.99 }],
    ['iimwv,350,r,12.0,n,a', { AWA: -10, AWS: 12 }],
    ['IIMWV, 45,R,  9.5,N,A', { AWA: 45, AWS: 9.5 }],
    ['IIMWV,45,R,9.5,,A', { AWA: 45, AWS: null }],
    ['IIVWR,20,R,,N,5.0,M,,K', { AWA: 20, AWS: 9.72 }],
    ['IIVWT,20,,,N,,M,18.52,K', { TWA: null, TWS: 10 }],
    ['WIMWD,100,T,,M,,N,6.0,M', { TWD: 100, TWS: 11.66 }],
    ['WIMDA,29.92,I,,B,21.5,C,14.0,C,,,,C,270.0,T,265.0,M,9.0,N,4.6,M', { 'Baro': 1013.2, 'Air Temp': 21.5, 'Sea Temp': 14, 'TWD': 270, 'TWS': 9 }],
    ['WIMDA,30.1,I,1.0200,B,,C,,C,,,,C,,T,,M,,N,,M', { 'Baro': 1020, 'Air Temp': null, 'TWD': null }],
    ['IIVHW,,T,,M,,N,12.964,K', { BSP: 7 }],
    ['VDVBW,-0.4,0.1,A,5.0,0.2,A', { BSP: -0.4 }],
    ['VDVBW,6.0,0.1,V,5.0,0.2,A', { BSP: null }],
    ['IIVLW,100.0,N,2.5,N', { 'Log BSP': 185_200, 'Trip Log': 4630 }],
    ['IIVPW,,N,-2.0,M', { VMG: -3.89 }],
    ['TIROT,-90.0,A', { ROT: -1.5 }],
    ['TIROT,30.0,V', { ROT: null }],
    ['HCHDG,100.0,,,-4.0,W', { 'HDG': 96, 'Mag Var': -4 }],
    ['GPGGA,235959.5,3354.000,S,01830.000,E,1,08,1.0,2,M,,M,,', { 'Lat': -33.9, 'Lon': 18.5, 'GPS Time': 86_399.5 }],
    ['GPGGA,120000,3354.000,S,01830.000,E,0,00,,,M,,M,,', { 'Lat': null, 'GPS Time': null }],
    ['GPGLL,0030.000,S,00045.000,W', { Lat: -0.5, Lon: -0.75 }],
    ['GPGLL,5000.000,N,00100.000,W,120000,V,N', { Lat: null }],
    ['GPVTG,054.7,034.4,005.5,010.2', { COG: 54.7, SOG: 5.5 }],
    ['GPVTG,10.0,T,,M,,N,9.26,K', { SOG: 5 }],
    ['SDDBT,32.8,f,,M,,F', { Depth: 10 }],
    ['SDDBK,,f,,M,2.0,F', { Depth: 3.66 }],
    ['SDDBS,,f,7.5,M,,F', { Depth: 7.5 }],
    ['SDDPT,4.2,', { Depth: 4.2 }],
    ['YDXDR,A,120.0,D,Yaw,A,2.0,D,Pitch,A,-11.0,D,Roll', { Trim: 2, Heel: -11, HDG: null }],
    ['YXXDR,C,68.0,F,ENV_WATER_T,C,85.0,C,ENGINE#0', { 'Sea Temp': 20, 'Air Temp': null }],
    ['IIRSA,,V,4.0,A', { Rudder: 4 }],
    ['IIVDR,120.0,T,125.0,M,1.2,N', { Set: 120, Drift: 1.2 }],
    ['GPRMB,A,0.10,L,A,B,,,,,1.5,200.0,4.2,V,A', { 'XTE': 185.2, 'Mark Range': 2778, 'Mark Brg': 200, 'VMC': 4.2 }],
    ['GPRMB,V,0.10,L,A,B,,,,,1.5,200.0,4.2,V', { 'XTE': null, 'Mark Range': null }],
    ['GPBWC,120000,,,,,45.0,T,47.0,M,0.5,N,TOP', { 'Mark Brg': 45, 'Mark Range': 926 }],
    ['GPXTE,A,A,0.2,R,K', { XTE: -200 }],
    ['GPXTE,V,V,0.2,R,N', { XTE: null }],
    ['IIVWR,330,L,10,N,,,,', { AWA: -30 }],
    ['SDDPT,4.2,32.767', { Depth: 4.2 }],
    ['WIMMB,29.92,I,,B', { Baro: 1013.2 }],
    ['WIXDR,C,17.5,C,0,C,31.0,C,1,P,1009.1,H,0', { 'Air Temp': 17.5, 'Baro': 1009.1 }],
    ['WIXDR,C,5.0,C,WCHR', { 'Air Temp': null }],
    ['PGRMC,A,218.8,100,,,,,,A,3,1,2,4,30', { Lat: null, SOG: null }],
])('reads %s', (body, values) => {
    const pipeline = createPipeline('nmea');
    pipeline.receiveText(nmea(body));
    expectValues(pipeline, values);
    expect(pipeline.statistics.droppedCount).toBe(0);
});

test.each([
    'IIHDT,1e2,T', 'IIHDT,0x10,T', 'IIHDT,Infinity,T', 'IIHDT,34 ,T', 'IIHDT,1.2.3,T', 'IIHDT,-,T',
    'IIHDT,100,M', 'IIMWV,30,X,10,N,A', 'IIMWV,30,R,10,Q,A', 'IIVWR,30,N,10,N,,,,',
])('drops the whole of %s', (body) => {
    const pipeline = createPipeline('nmea');
    pipeline.receiveText(nmea(body));
    expect(pipeline.readings.getChannelIds()).toEqual([]);
    expect(pipeline.statistics.dropCounts).toEqual({ malformed: 1 });
});

test('a tag block with a wrong checksum drops its sentence', () => {
    const pipeline = createPipeline('nmea');
    pipeline.receiveText(`\\s:MUX7*00\\${nmea('IIHDT,10,T')}`);
    expect(pipeline.statistics.dropCounts).toEqual({ badChecksum: 1 });
});

test.each([
    ['IIHDT,6553.5,T', 'HDG'],
    ['IIHDG,375.5,20,W,,', 'HDG'],
    ['IIHDG,100,,,187.7,E', 'Mag Var'],
    ['IIVHW,100,T,,M,1273.9,N,,K', 'BSP'],
    ['IIVWR,6553.5,L,10,N,,,,', 'AWA'],
    ['IIMWV,30,R,-1,N,A', 'AWS'],
    ['IIMWD,375.5,T,375.5,M,10,N,,M', 'TWD'],
    ['IIMTW,382.2,C', 'Sea Temp'],
    ['IIMTA,-273.15,C', 'Air Temp'],
    ['WIMMB,0,I,0,B', 'Baro'],
    ['IIXDR,A,187.7,D,ROLL', 'Heel'],
    ['IIRSA,187.7,A,,V', 'Rudder'],
    ['IIVLW,2319096.8,N,1,N', 'Log BSP'],
    ['GPGLL,9100.00,N,18100.00,E', 'Lat'],
    ['GPGLL,5075.00,N,00118.00,W', 'Lon'],
    ['GPRMC,996161,A,5045.00,N,00118.00,W,5,90,080127,,,A', 'GPS Time'],
])('%s gives no %s', (body, label) => {
    const pipeline = createPipeline('nmea');
    pipeline.receiveText(nmea(body));
    expect(pipeline.getValue(label)).toBeNull();
});

test.each([
    'GPRMB,A,0.10,R,001,002,5046.000,N,00119.000,W,1.30,53.0,4.9',
    'GPRMB,A,0.10,R,001,002,5046.000,N,00119.000,W,44,140625,,,A',
    'GPBWC,120000,5046.000,N,00119.000,W,45.0,T,,M,140625,N,TOP',
    'GPRMC,120000,A,5045.00,N,00118.00,W,5,90,N,,K',
    'GPGLL,5045.00,N,00118.00,W,120000,05.2,204',
    'SDDPT,4.2,0.5,C',
    'GPVTG,90,,88,,',
    'IIHDT,100,T,5.2,N',
    'IIMWV,30,R,1',
    'IIXDR,A,1.5,D,PTCH,$IIXDR,A,2,D,ROLL',
])('drops the spliced sentence %s', (body) => {
    const pipeline = createPipeline('nmea');
    pipeline.receiveText(nmea(body));
    expect(pipeline.statistics.dropCounts).toEqual({ malformed: 1 });
});

describe('an RMB without a closing speed', () => {
    const WHOLE = 'GPRMB,A,0.10,R,001,002,5046.000,N,00119.000,W,1.3,52.5,4.9,V';
    const WITHOUT_SPEED = 'GPRMB,A,0.10,R,001,002,5046.000,N,00119.000,W,1.3,13,,,A';

    test.each([
        ['is dropped as a splice after one that has it', [WHOLE, WITHOUT_SPEED], 52.5],
        ['is dropped although another talker came between', [WHOLE, WHOLE.replace('GP', 'EC'), WITHOUT_SPEED], 52.5],
        ['is read from a talker that never sends it', [WITHOUT_SPEED], 13],
        ['is read if it says that the boat has not arrived', [WHOLE, WITHOUT_SPEED.replace(',,,A', ',,V,A')], 13],
        ['is read once the talker has stopped sending it', [WHOLE, WITHOUT_SPEED, WITHOUT_SPEED], 13],
    ])('%s', (_, bodies, expected) => {
        const pipeline = createPipeline('nmea');
        pipeline.streamLines(1, bodies);
        expect(pipeline.getValue('Mark Brg')).toBe(expected);
    });
});

test.each([
    ['Depth', 'SDDPT,5,0', 'SDDPT,,0'],
    ['Depth', 'SDXDR,D,5,M,XDHI', 'SDXDR,D,,M,XDHI'],
    ['Lat', 'GPGGA,120000,5045.00,N,00118.00,W,1', 'GPGGA,120001,,,,,0'],
    ['Lat', 'GPGLL,5045.00,N,00118.00,W', 'GPGLL,0000.00,N,00000.00,E'],
    ['SOG', 'GPVTG,90,T,,M,5,N,,K,A', 'GPVTG,,,,,,,,,N'],
])('%s from %s is invalidated by %s', (label, ...bodies) => {
    const pipeline = createPipeline('nmea');
    pipeline.streamLines(1, bodies);
    expect(pipeline.getReading(label).isInvalidated).toBe(true);
});
