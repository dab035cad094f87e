import { useServices } from '../../context/servicesContext';

/** Returns the processor's card form, or null when officers record the payments. */
export function useCardForm(convention) {
  const { payment } = useServices();
  return convention.acceptsCards && payment ? payment.CardForm : null;
}
