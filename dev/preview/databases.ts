/** The IndexedDB database behind each storage adapter. */
export const DATABASE_NAMES = {
  storage: 'tillway-storage',
  secureStorage: 'tillway-secure-storage',
};

export const OBJECT_STORE_NAME = 'entries';
