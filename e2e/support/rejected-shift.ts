import { startWork } from './driver-steps';
import type { Phone } from './phone';

/** Starts a shift on two phones of one driver. The server rejects the one on `phone`, which arrives second. */
export async function startRejectedShift(phone: Phone, otherPhone: Phone) {
  await phone.setOnline(false);
  await startWork(otherPhone);
  await otherPhone.synchronize();
  await startWork(phone);
  await phone.setOnline(true);
  await phone.synchronize();
}
