import { createFakePotential } from '@/dev/potential.fake';
import { runGuidedReaction } from '@/scripts/reactions/runGuidedReaction';
import { ReactionPlayer } from '@/src/features/reactions/ReactionPlayer';
import { ViewController } from '@/src/features/viewer/ViewController';
import { EXCHANGE, IMPOSSIBLE_EXCHANGE, STEP_TIMEOUT_MS } from '@/test/fixtures/guidedReaction';
import { advanceDisplayFrames, connectClient } from '@/test/support/engineClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function startPlayer(reaction = EXCHANGE) {
  const engine = connectClient();
  const player = new ReactionPlayer(engine.client, reaction);
  player.playCurrentStep();
  return { player, ...engine };
}

/** Lets the current step run to its end, and returns the player's state. */
function finishStep(player: ReactionPlayer, timeoutMs = STEP_TIMEOUT_MS) {
  jest.advanceTimersByTime(timeoutMs);
  return player.store.getState();
}

it('waits at the end of a step', () => {
  const { player } = startPlayer();

  expect(finishStep(player)).toMatchObject({
    stepIndex: 0,
    status: 'stepComplete',
    reactionState: { timestepCount: 400 },
  });
});

it('follows the same trajectory as the check script', () => {
  const { player } = startPlayer();
  finishStep(player);

  player.playNextStep();

  const { status, reactionState } = finishStep(player);
  expect(status).toBe('reactionComplete');
  expect(reactionState).toEqual(runGuidedReaction(createFakePotential(), EXCHANGE, 0).state);
});

it('keeps the zoom of the 3D view on a replay', () => {
  const { player } = startPlayer();
  const controller = new ViewController();
  controller.connectStore(player.sceneStore);
  controller.camera.zoomByFactor(2);
  const zoomedProjection = controller.camera.getProjection();
  advanceDisplayFrames(5);

  player.playCurrentStep();

  controller.camera.finishEasing();
  expect(controller.camera.getProjection().focalLength).toBeCloseTo(zoomedProjection.focalLength);
});

it('records each energy sample once across steps', () => {
  const { player } = startPlayer();
  finishStep(player);

  player.playNextStep();

  expect(finishStep(player).reactionState.energiesEv).toHaveLength(81);
});

it('records the potential’s energy without that of the restraints', () => {
  const { player, potential } = startPlayer(IMPOSSIBLE_EXCHANGE);

  const { structure, energiesEv } = finishStep(player).reactionState;

  const { energy } = potential.evaluate(structure.elements, structure.positions, 0);
  expect(energiesEv[energiesEv.length - 1]).toBe(energy);
});

it('cannot skip a step that failed', () => {
  const { player } = startPlayer(IMPOSSIBLE_EXCHANGE);
  finishStep(player);

  player.playNextStep();

  expect(player.store.getState()).toMatchObject({ stepIndex: 0, failure: 'incomplete' });
});

it('replays a step exactly, also in slow motion', () => {
  const { player } = startPlayer();
  const expectedState = finishStep(player).reactionState;

  player.setSpeed('slow');
  player.playCurrentStep();

  expect(finishStep(player).status).toBe('running');
  expect(finishStep(player, 5 * STEP_TIMEOUT_MS).reactionState).toEqual(expectedState);
});

it('retries a step on another trajectory', () => {
  const { player } = startPlayer();
  const firstAttempt = finishStep(player).reactionState;

  player.retryStep();

  expect(finishStep(player).reactionState.structure).not.toEqual(firstAttempt.structure);
});

it('goes back to the start of the previous step', () => {
  const { player } = startPlayer();
  const initialState = player.store.getState().reactionState;
  finishStep(player);
  player.playNextStep();
  advanceDisplayFrames(10);

  player.playPreviousStep();

  expect(player.store.getState()).toMatchObject({ stepIndex: 0, reactionState: initialState });
});

it('holds the atoms still during a pause', () => {
  const { player } = startPlayer();
  advanceDisplayFrames(10);

  player.pauseStep();

  const { structure } = player.store.getState().reactionState;
  advanceDisplayFrames(10);
  expect(player.sceneStore.getState().structure).toBe(structure);
});

it('completes a step across a restart of the engine', () => {
  const { player, transport } = startPlayer();
  advanceDisplayFrames(10);

  transport.terminate();

  expect(finishStep(player).status).toBe('stepComplete');
});

it('refreshes the screen at most five times a second', () => {
  const { player } = startPlayer();
  player.setSpeed('slow');
  const listener = jest.fn();
  player.store.subscribe(listener);

  jest.advanceTimersByTime(1100);

  expect(listener).toHaveBeenCalledTimes(5);
});
