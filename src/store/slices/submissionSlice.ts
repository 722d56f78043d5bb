import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../utils/result';
import { storeDataCleared } from '../actions';
import { signedIn } from './authSlice';
import { cartHeld, cartReplaced } from './cartsSlice';

/** Which request of a sale or a refund is in flight. */
export type WriteActivity = 'idle' | 'sending' | 'resending' | 'cancelling';

/**
 * The request in flight for a `submitting` cart. Not stored, so after a restart such a cart is
 * `idle`, which Payment shows as "Payment not confirmed".
 */
type Submission =
  { activity: 'idle'; failure: Failure | null } | { activity: Exclude<WriteActivity, 'idle'> };

const getInitialState = (): Submission => ({ activity: 'idle', failure: null });

const submissionSlice = createSlice({
  name: 'submission',
  initialState: getInitialState,
  reducers: {
    submissionChanged: (_state, { payload }: PayloadAction<Submission>) => payload,
  },
  extraReducers: builder => {
    // "Your sign-in has expired" is no longer true.
    builder.addCase(signedIn, state => (state.activity === 'idle' ? getInitialState() : state));
    builder.addMatcher(isAnyOf(cartHeld, cartReplaced, storeDataCleared), getInitialState);
  },
  selectors: { selectSubmission: state => state },
});

export const submissionReducer = submissionSlice.reducer;
export const { submissionChanged } = submissionSlice.actions;
export const { selectSubmission } = submissionSlice.selectors;
