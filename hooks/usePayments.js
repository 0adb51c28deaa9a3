import { useServices } from './useServices';
import { useSpend } from './useSpend';

/** `submit` takes `{ amountCents, card }`. `callbacks` are those of useSpend. */
export function useTopUp(callbacks) {
  const { api } = useServices();
  return useSpend({
    kind: 'topup',
    send: ({ location, idempotencyKey }, order) =>
      api.POST('/wallet/topup', {
        params: { header: { 'Idempotency-Key': idempotencyKey } },
        body: { ...order, location },
      }),
    ...callbacks,
  });
}

/** `submit` takes `{ amountCents, bankAccountId }`. `callbacks` are those of useSpend. */
export function useWithdrawal(callbacks) {
  const { api } = useServices();
  return useSpend({
    kind: 'withdrawal',
    send: ({ idempotencyKey }, order) =>
      api.POST('/wallet/withdraw', {
        params: { header: { 'Idempotency-Key': idempotencyKey } },
        body: order,
      }),
    ...callbacks,
  });
}
