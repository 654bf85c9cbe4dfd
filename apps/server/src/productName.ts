export const PRODUCT_NAME = 'Conversation Practice Coach';
