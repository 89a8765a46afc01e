// Lets an Android phone or emulator reach the dev API and its fakes at 127.0.0.1.
import {execFileSync} from 'node:child_process';
import {DEV_API_PORT} from './devPorts';
import {FAKE_PORT_OFFSETS} from './fakes/fakePortOffsets';

for (const portOffset of [0, ...Object.values(FAKE_PORT_OFFSETS)]) {
  const socket = `tcp:${DEV_API_PORT + portOffset}`;
  execFileSync('adb', ['reverse', socket, socket]);
}
