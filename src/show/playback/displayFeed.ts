import type { Grade } from '../../colour/colour';
import { unfold } from '../../engine/generators/folded';
import type { Tier } from '../../model/licence';
import { liveSource } from '../../model/sources';
import type { Project, Source } from '../../model/types';
import { UNWATCHED, type EngineEvent, type Watch } from '../../protocol/engine';
import type { DisplaySetup, ExternalDisplay } from '../media/service';

const HDMI_STEPS = 1920 + 1080;

interface Scene {
  connected: boolean;
  project: Project | null;
  tier: Tier;
  hasDecoder: boolean;
  /** What the screens watch. */
  watch: Watch;
}

/** A generator stays up until the clip or camera that replaces it has a frame. */
export function pictureOrigin(source: Source | null, hasDecoder: boolean): DisplaySetup['picture'] {
  if (hasDecoder) return 'decoder';
  return source ? 'generator' : 'none';
}

function setupOf({ project, tier, hasDecoder }: Scene): DisplaySetup {
  const watermark = tier === 'none';
  const mode = watermark ? 'clean' : (project?.output.hdmiMode ?? 'off');
  return { mode, watermark, picture: pictureOrigin(project && liveSource(project), hasDecoder) };
}

/** Keeps an external display in step with the show, and asks the engine for what it needs beside the screens' watch. */
export function createDisplayFeed(display: ExternalDisplay | undefined, sendWatch: (watch: Watch) => void) {
  const scene: Scene = {
    connected: false,
    project: null,
    tier: 'none',
    hasDecoder: false,
    watch: UNWATCHED,
  };
  let setup: DisplaySetup | null = null;
  let consoleGrade: Grade | null = null;
  let shownGrade: Grade | undefined;

  function showGrade(): void {
    const grade = setup?.mode === 'clean' ? (consoleGrade ?? scene.project?.project.grade) : undefined;
    if (grade && grade !== shownGrade) display?.setGrade(grade);
    shownGrade = grade;
  }

  function watch(): void {
    const feeds = setup?.mode === 'clean';
    const picture = scene.watch.picture || (feeds && setup?.picture === 'generator');
    const control = scene.watch.control || feeds;
    if (!control) consoleGrade = null;
    sendWatch({ ...scene.watch, picture, control });
  }

  return {
    resend: watch,
    update(changed: Partial<Scene>): void {
      Object.assign(scene, changed);
      const next = scene.connected ? setupOf(scene) : null;
      const differs = JSON.stringify(next) !== JSON.stringify(setup);
      setup = next;
      if (differs && next) display?.configure(next);
      if (differs || changed.watch) watch();
      showGrade();
    },
    hear(event: EngineEvent): void {
      if (event.type === 'control') {
        consoleGrade = event.grade;
        showGrade();
      } else if (event.type === 'picture' && setup?.mode === 'clean' && setup.picture === 'generator') {
        display?.show(unfold(event.frame, HDMI_STEPS));
      }
    },
  };
}
