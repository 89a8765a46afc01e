// PLACEHOLDER
import type {FakeService} from '../FakeService';

export async function startFakeWeatherService(
  _port: number,
): Promise<FakeService> {
  return {url: '', environment: {}, close: async () => {}};
}
