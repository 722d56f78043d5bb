import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalRefund, RecordedRefund } from '../../domain/refund/localRefund';
import { storeDataCleared } from '../actions';

/*
 * none ──submitRefund──▶ submitting ──refund──▶ recorded ──Done──▶ none
 *   ▲                        │ └─────no outcome──▶ submitting, until resendRefund or cancelRefund
 *   └──rejected, cancelled───┘
 */
interface RefundState {
  current: LocalRefund | null;
}

type RefundDeliveries = Partial<Pick<RecordedRefund, 'slip' | 'drawerPulse'>>;

const initialState: RefundState = { current: null };

const refundSlice = createSlice({
  name: 'refund',
  initialState,
  reducers: {
    refundChanged(state, { payload }: PayloadAction<LocalRefund | null>) {
      state.current = payload;
    },
    refundDeliveriesChanged(
      { current },
      { payload }: PayloadAction<{ refundId: string; deliveries: RefundDeliveries }>,
    ) {
      if (current?.status === 'recorded' && current.refund.id === payload.refundId) {
        Object.assign(current, payload.deliveries);
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: { selectLocalRefund: state => state.current },
});

export const refundReducer = refundSlice.reducer;
export const { refundChanged, refundDeliveriesChanged } = refundSlice.actions;
export const { selectLocalRefund } = refundSlice.selectors;
