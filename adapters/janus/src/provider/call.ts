import type { Call, MediaPlan, RoomLink, Trouble } from '@icc/ports';
import type { Ask, Reply } from '../signals';
import { holdLoudspeaker } from './device';
import { createExchange } from './exchange';
import { createMicrophone } from './microphone';
import { afterSecond, GOOD_RECEPTION } from './reception';
import { createReceivers } from './receivers';
import { createSenders } from './senders';

export function startCall(room: RoomLink): Call {
  const ask: Ask = async (signal) => (await room.signal(signal)) as Reply;
  const exchange = createExchange(ask, room.onReconnecting);
  const senders = createSenders(exchange);
  const receivers = createReceivers(exchange, follow);
  const microphone = createMicrophone(follow);
  const releaseLoudspeaker = holdLoudspeaker();
  let plan: MediaPlan | null = null;
  let reception = GOOD_RECEPTION;
  let told: Trouble | null = null;

  function trouble(): Trouble | null {
    if (receivers.isSoundBlocked()) return 'soundBlocked';
    if (microphone.isRefused()) return 'microphoneRefused';
    return reception.level === 'weak' ? 'weakNetwork' : null;
  }

  function follow() {
    if (!plan) return;
    microphone.setOpen(plan.isSpeaking);
    senders.send({ camera: plan.camera, screen: plan.screen, voice: microphone.stream() });
    receivers.receive(plan, reception);
    if (trouble() !== told) room.onTrouble((told = trouble()));
  }

  async function check() {
    reception = afterSecond(reception, await exchange.check());
    follow();
  }

  const clock = setInterval(() => void check(), 1_000);

  return {
    View: receivers.View,
    update(next) {
      plan = next;
      follow();
    },
    retry() {
      receivers.playSound();
      if (microphone.isRefused()) microphone.setOpen(false);
      follow();
    },
    leave() {
      plan = null;
      clearInterval(clock);
      senders.close();
      receivers.close();
      microphone.setOpen(false);
      releaseLoudspeaker();
    },
  };
}
