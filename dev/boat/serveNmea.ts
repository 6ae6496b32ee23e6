import { serveTcp, type TcpServer } from '../server/tcp';

/** A TCP server for the boat's NMEA, or null if `port` is in use. */
export default function serveNmea(port: number): Promise<TcpServer | null> {
    return serveTcp(port).catch(() => {
        console.warn(`TCP port ${port} is in use, so NMEA is sent by UDP only`);
        return null;
    });
}
