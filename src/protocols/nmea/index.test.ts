import openIntake, { expectValues } from '../../../test/intake';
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
    ['PGRMC,A,218.8,100,,,,,,A,3,1,2,4,30', { Lat: null, SOG: null }],
])('reads %s', (body, values) => {
    const intake = openIntake('nmea');
    intake.feed(nmea(body));
    expectValues(intake, values);
    expect(intake.dropped).toBe(0);
});

test.each([
    'IIHDT,1e2,T', 'IIHDT,0x10,T', 'IIHDT,Infinity,T', 'IIHDT,34 ,T', 'IIHDT,1.2.3,T', 'IIHDT,-,T',
    'IIHDT,100,M', 'IIMWV,30,X,10,N,A', 'IIMWV,30,R,10,Q,A', 'IIVWR,30,N,10,N,,,,',
])('drops the whole of %s', (body) => {
    const intake = openIntake('nmea');
    intake.feed(nmea(body));
    expect(intake.readings.channelIds()).toEqual([]);
    expect(intake.drops).toEqual({ malformed: 1 });
});

test('a tag block with a wrong checksum drops its sentence', () => {
    const intake = openIntake('nmea');
    intake.feed(`\\s:MUX7*00\\${nmea('IIHDT,10,T')}`);
    expect(intake.drops).toEqual({ badChecksum: 1 });
});
