import { bindUdp, LOOPBACK, sendUdp } from '../dev/server/udp';

// Below the range that systems hand out by themselves, and apart for each test process.
let nextPort = 20_000 + (process.pid % 100) * 120;

/** A UDP port that is free, as is the one below it. */
export async function freePort() {
    for (;;) {
        const port = nextPort += 2;
        const sockets = await Promise.all([port, port - 1].map((one) => bindUdp(one).catch(() => null)));
        await Promise.all(sockets.map((socket) => socket && new Promise((resolve) => socket.close(resolve))));
        if (sockets.every(Boolean)) return port;
    }
}

/** A real socket on loopback that keeps what it receives. */
export async function openPeer(port = 0) {
    const socket = await bindUdp(port);
    const peer = {
        port: socket.address().port,
        received: [],
        /** Returns the lines to send back, if any. */
        answer: (_text) => [],
        send: (text, to) => sendUdp(socket, text, { address: LOOPBACK, port: to }),
        close: () => socket.close(),
    };
    socket.on('message', (data, from) => {
        const text = data.toString('latin1');
        peer.received.push(text);
        peer.answer(text).forEach((line) => peer.send(line, from.port));
    });
    return peer;
}
