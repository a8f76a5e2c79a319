/** Renders the real App on the stand-ins, and operates it by role and label as a user does. */
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import App from '@/app/App';
import { createTestServices, TEST_DATE } from './services';

const CONTROL_ROLES = /^(button|tab|radio|checkbox|switch)$/;
const ANIMATION_MS = 100;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets writes, effects and animations finish. Each round can start the timers of the next. */
async function flushUpdates() {
  for (let round = 0; round < 3; round += 1) await advanceTime(ANIMATION_MS);
}

/** Runs an event that comes from outside React, such as one from the system. */
export async function dispatch(action) {
  // The result is not awaited: a handler that opens a dialog resolves only when the dialog closes.
  await act(async () => {
    action();
  });
  await flushUpdates();
}

/** Starts the app on `device`, as a new process: any running instance ends first. */
export async function startApp({ device }) {
  await cleanupAsync();
  render(<App device={device} />);
  await flushUpdates();
}

/**
 * Starts the app with the options of `createTestServices`. `prepare(services)` runs before it
 * starts. Returns `{ device, state }`.
 */
export async function renderApp({ date = TEST_DATE, prepare, ...options } = {}) {
  jest.setSystemTime(new Date(date));
  const services = await createTestServices({ date, ...options });
  await prepare?.(services);
  await startApp(services);
  return { device: services.device, state: services.state };
}

/** Matches the label only, so that a control is not also found by the text inside it. */
export function queryControls(name) {
  return screen
    .queryAllByLabelText(name)
    .filter(({ props }) => CONTROL_ROLES.test(props.role ?? props.accessibilityRole));
}

export function queryControl(name) {
  const controls = queryControls(name);
  if (controls.length > 1) throw new Error(`${controls.length} controls are labeled ${name}`);
  return controls[0] ?? null;
}

export function getControl(name) {
  const control = queryControl(name);
  if (control) return control;
  throw new Error(`no control is labeled ${name}; the labels are:\n${listLabels(/./).join('\n')}`);
}

/** Returns the labels that match `pattern`, of the controls on the screen in their order. */
export function listLabels(pattern) {
  return queryControls(pattern).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export async function tap(...names) {
  for (const name of names) await dispatch(() => fireEvent.press(getControl(name)));
}

export async function doubleTap(name) {
  const control = getControl(name);
  await dispatch(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export async function longPress(name) {
  await dispatch(() => fireEvent(getControl(name), 'longPress'));
}

export async function type(label, text) {
  await dispatch(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Emits Android's Back. iOS has no such event. */
export async function pressBack() {
  await dispatch(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export const testOnAndroid = Platform.OS === 'android' ? test : () => {};
export const testOnIos = Platform.OS === 'ios' ? test : () => {};

function getNativePicker(label) {
  return screen.getAllByLabelText(label).find(({ props }) => props.items);
}

async function openPicker(label) {
  if (Platform.OS === 'ios') await tap(new RegExp(`^${label}: `));
  return getNativePicker(label);
}

export async function listPickerItems(label) {
  return (await openPicker(label)).props.items.map((item) => item.label);
}

/** Chooses `itemLabel` in the platform's picker, by the event that its native view sends. */
export async function pick(label, itemLabel) {
  const { props } = await openPicker(label);
  const index = props.items.findIndex((item) => item.label === itemLabel);
  if (index < 0) throw new Error(`picker ${label} has no item ${itemLabel}`);
  if (Platform.OS === 'android') {
    await dispatch(() => props.onSelect({ nativeEvent: { position: index } }));
    return;
  }
  await dispatch(() =>
    props.onChange({ nativeEvent: { newValue: props.items[index].value, newIndex: index } }),
  );
  await tap('Done');
}

export function getPickedLabel(label) {
  if (Platform.OS === 'ios')
    return listLabels(new RegExp(`^${label}: `))[0].slice(label.length + 2);
  const { items, selected } = getNativePicker(label).props;
  return items[selected].label;
}

/** Sends the app to the background, lets `durationMs` pass on both clocks, and resumes it. */
export async function leaveApp({ state }, durationMs) {
  await act(async () => {
    state.appStateEvents.emit('background');
    await jest.advanceTimersByTimeAsync(durationMs);
  });
  await dispatch(() => state.appStateEvents.emit('active'));
}

export function listOutputs({ state }, outputType) {
  return state.outputs.filter((output) => output.type === outputType);
}

/** Makes every later write fail as on a full disk. */
export function fillStorage({ state }) {
  state.sqlite.beforeCall = (sql) => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  };
}

export function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}
