import { createEntitlement } from '../support/accountFixtures.ts';
import { createTestServices } from '../support/createTestServices.ts';

export const SUBSCRIBED_ENTITLEMENT = {
  ...createEntitlement('pro'),
  source: 'appStore',
  productId: 'pro_annual',
  willRenew: true,
};

/** Services for a free user, whose server accepts any purchase. */
export function createBillingServices() {
  const services = createTestServices();
  services.api.verifyPurchase.mockImplementation(() => {
    services.api.getEntitlement.mockReturnValue(SUBSCRIBED_ENTITLEMENT);
    return SUBSCRIBED_ENTITLEMENT;
  });
  return services;
}
