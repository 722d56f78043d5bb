import { getResult, type ApiError } from '../../api/apiError';
import { baseApi, UNTRACKED } from '../../api/baseApi';
import { pairingApi } from '../../api/pairingApi';
import type { HealthResponse } from '../../api/schemas/pairing';
import type { ServerAddress } from '../../domain/setup/networkAddress';
import { createFailure, SUCCESS, type Result } from '../../utils/result';
import { sleep } from '../../utils/sleep';
import { storeDataCleared } from '../actions';
import { NO_TOKENS } from '../persistence/tokenStorage';
import { serverResponded } from '../slices/connectionSlice';
import { devicePaired, selectDeviceId, selectServerPairing } from '../slices/pairingSlice';
import type { AppThunk } from '../types';
import { releaseAllClaims } from './claimThunks';
import { STORAGE_FAILED } from './failures';

const SERVER_NOT_FOUND = createFailure(
  'server_not_found',
  'Check the address and port, and that the admin server is running.',
);
const NOT_ON_WIFI = createFailure('not_on_wifi', "Connect this device to the store's Wi-Fi.");
const DIFFERENT_SERVER = createFailure(
  'different_server',
  'This is not the server that the device is paired with.',
);

export interface PairingInput {
  address: ServerAddress;
  pairingCode: string;
  /** Whether the user agreed to clear the data of a different, previously paired server. */
  canClearData?: boolean;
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

/**
 * Pairs, or pairs again. Nothing changes unless it succeeds. Besides the server's codes, it fails
 * with `server_not_found`, `not_on_wifi` and `different_server`.
 */
export function pairDevice(input: PairingInput): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { adapters, persistence, tokenStorage }) => {
    const { address, pairingCode } = input;
    const health = await dispatch(findServer(address));
    if (!health.ok) {
      return health;
    }
    const pairedServerId = selectServerPairing(getState())?.serverId;
    const isSameServer = pairedServerId === health.value.serverId;
    if (pairedServerId !== undefined && !isSameServer && !input.canClearData) {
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
    if (!(await tokenStorage.update({ ...NO_TOKENS, deviceToken }))) {
      return STORAGE_FAILED;
    }

    if (pairedServerId !== undefined && !isSameServer) {
      dispatch(clearStoreData());
    }
    const pairedAt = new Date().toISOString();
    dispatch(devicePaired({ ...address, serverId, storeName, deviceName, pairedAt }));
    dispatch(serverResponded(pairedAt));
    await persistence.save();
    return SUCCESS;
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
