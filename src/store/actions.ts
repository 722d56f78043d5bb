import { createAction } from '@reduxjs/toolkit';

/** Removes everything that belongs to the paired store: on Unpair, or on pairing with another. */
export const storeDataCleared = createAction('storeDataCleared');

/** The server no longer accepts the device token. */
export const deviceRevoked = createAction('deviceRevoked');
