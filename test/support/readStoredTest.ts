import {createStore} from 'store/createStore';
import {loadSettingsAndSummaries, openTest} from 'store/loadThunks';
import {selectSummaries, selectTest, selectTestBody} from 'store/testSelectors';

/** Resolves to the most recently used test, with its drawing, as a restarted app would load it. */
export async function readStoredTest(services) {
  const store = createStore(services);
  await store.dispatch(loadSettingsAndSummaries());
  const [{id}] = selectSummaries(store.getState());
  await store.dispatch(openTest(id));
  return {
    ...selectTest(store.getState(), id),
    ...selectTestBody(store.getState(), id),
  };
}
