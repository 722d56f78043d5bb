import { getResult, type ApiError } from '../../../api/apiError';
import { baseApi, UNTRACKED } from '../../../api/baseApi';
import { pairingApi } from '../../../api/pairingApi';
import type { HealthResponse } from '../../../api/schemas/pairing';
import type { ServerAddress } from '../../../domain/setup/networkAddress';
import { createFailure, createSuccess, SUCCESS, type Result } from '../../../utils/result';
import { sleep } from '../../../utils/sleep';
import { storeDataCleared } from '../../actions';
import { NO_TOKENS } from '../../persistence/tokenStorage';
import { selectNeedsManagerToClear } from '../../selectors/unsyncedDataSelectors';
import { serverResponded } from '../../slices/connectionSlice';
import {
  devicePaired,
  selectDeviceId,
  selectServerPairing,
  type ServerPairing,
} from '../../slices/pairingSlice';
import type { AppThunk } from '../../types';
import { verifyCredentials } from '../auth/authThunks';
import { releaseAllClaims } from '../heldOrders/claimThunks';
import { STORAGE_FAILED } from '../failures';

const SERVER_NOT_FOUND = createFailure(
  'server_not_found',
  'Check the address and port, and that the admin server is running.',
);
const NOT_ON_WIFI = createFailure('not_on_wifi', "Connect this device to the store's Wi-Fi.");
const DIFFERENT_SERVER = createFailure(
  'different_server',
  'This is not the server that the device is paired with.',
);

const NOT_A_MANAGER = createFailure('invalid_credentials', 'Wrong PIN.');

export interface PairingInput {
  address: ServerAddress;
  pairingCode: string;
  /** Whether the user agreed to clear the data of a different, previously paired server. */
  canClearData?: boolean;
}

/** A pairing that the server has accepted, and that this device has not stored yet. */
export interface AcceptedPairing {
  server: ServerPairing;
  deviceToken: string;
}

function checkHealth(address: ServerAddress): AppThunk<Promise<Result<HealthResponse, ApiError>>> {
  return (dispatch, _getState, { config }) => {
    const options = { address, timeoutMs: config.healthTimeoutMs };
    return getResult(dispatch(pairingApi.endpoints.checkHealth.initiate(options, UNTRACKED)));
  };
}

/** Diagnostics cannot be opened before pairing, so the message itself names the fields. */
function describeUnreadableResponse({ code, unreadableFields }: ApiError): Result<never> {
  return createFailure(
    code,
    `The server answered, but this app cannot read it (${unreadableFields}).`,
  );
}

function findServer(address: ServerAddress): AppThunk<Promise<Result<HealthResponse>>> {
  return async (dispatch, _getState, { adapters, config }) => {
    let health = await dispatch(checkHealth(address));
    if (!health.ok) {
      // On iOS, the request that triggers the local network prompt can fail at once.
      await sleep(config.retryMaxDelayMs);
      health = await dispatch(checkHealth(address));
    }
    if (health.ok || health.error.outcome !== 'unknown') {
      return health;
    }
    if (health.error.unreadableFields) {
      return describeUnreadableResponse(health.error);
    }
    const networkType = await adapters.network.getNetworkType();
    return networkType === 'none' || networkType === 'cellular' ? NOT_ON_WIFI : SERVER_NOT_FOUND;
  };
}

function clearStoreData(): AppThunk {
  return dispatch => {
    dispatch(storeDataCleared());
    dispatch(baseApi.util.resetApiState());
  };
}

/** Stores `pairing`, and clears the data of a different, previously paired server. */
function storePairing({ server, deviceToken }: AcceptedPairing): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { persistence, tokenStorage }) => {
    const previousServer = selectServerPairing(getState());
    if (!(await tokenStorage.update({ ...NO_TOKENS, deviceToken }))) {
      return STORAGE_FAILED;
    }
    if (previousServer !== null && previousServer.serverId !== server.serverId) {
      dispatch(clearStoreData());
    }
    dispatch(devicePaired(server));
    dispatch(serverResponded(server.pairedAt));
    await persistence.save();
    return SUCCESS;
  };
}

/**
 * Pairs, or pairs again. Nothing changes unless it succeeds. Besides the server's codes, it fails
 * with `server_not_found`, `not_on_wifi` and `different_server`. If clearing the data needs a
 * manager, it changes nothing and resolves with the argument for `approveServerChange`.
 */
export function pairDevice(input: PairingInput): AppThunk<Promise<Result<AcceptedPairing | void>>> {
  return async (dispatch, getState, { adapters, persistence }) => {
    const { address, pairingCode } = input;
    const health = await dispatch(findServer(address));
    if (!health.ok) {
      return health;
    }
    const pairedServerId = selectServerPairing(getState())?.serverId;
    const isServerChange = pairedServerId !== undefined && pairedServerId !== health.value.serverId;
    if (isServerChange && !input.canClearData) {
      return DIFFERENT_SERVER;
    }
    // The deviceId must be stored before a server learns it.
    if (!(await persistence.save())) {
      return STORAGE_FAILED;
    }

    const deviceName = await adapters.deviceInfo.getDeviceName();
    const request = { pairingCode, deviceId: selectDeviceId(getState()), deviceName };
    const paired = await getResult(
      dispatch(pairingApi.endpoints.pair.initiate({ address, request }, UNTRACKED)),
    );
    if (!paired.ok) {
      return paired.error.unreadableFields ? describeUnreadableResponse(paired.error) : paired;
    }
    const { deviceToken, serverId, storeName } = paired.value;
    const pairedAt = new Date().toISOString();
    const pairing = {
      server: { ...address, serverId, storeName, deviceName, pairedAt },
      deviceToken,
    };
    return isServerChange && selectNeedsManagerToClear(getState())
      ? createSuccess(pairing)
      : dispatch(storePairing(pairing));
  };
}

/** Finishes a change of server. The new server checks `pin`, since the old one may be gone for good. */
export function approveServerChange(
  pairing: AcceptedPairing,
  pin: string,
): AppThunk<Promise<Result>> {
  return async dispatch => {
    const options = { address: pairing.server, deviceToken: pairing.deviceToken, pin };
    const verification = await dispatch(
      verifyCredentials<unknown>(async () => {
        const result = await getResult(
          dispatch(pairingApi.endpoints.signInAtAddress.initiate(options, UNTRACKED)),
        );
        return result.ok && !result.value.cashier.isManager ? NOT_A_MANAGER : result;
      }),
    );
    return verification.ok ? dispatch(storePairing(pairing)) : verification;
  };
}

/** Clears the tokens and all of the store's data. The caller has asked for confirmation. */
export function unpairDevice(): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { persistence, tokenStorage }) => {
    const release = await dispatch(releaseAllClaims());
    if (!release.ok) {
      return release;
    }
    if (!(await tokenStorage.update(NO_TOKENS))) {
      return STORAGE_FAILED;
    }
    dispatch(clearStoreData());
    return (await persistence.save()) ? SUCCESS : STORAGE_FAILED;
  };
}
