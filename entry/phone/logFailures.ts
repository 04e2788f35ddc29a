import { logProblem } from '../../src/services/problemLog';

/** Also for a developer. It is no warning, since a refused camera or a missing clip is not the app's fault. */
export const logFailure = (error: unknown): void => console.info(`Dapple: ${logProblem(error)}`);

/** The same service, with each rejection logged here: only its message travels on to the screens. */
export function logFailures<Service extends object>(service: Service): Service {
  return new Proxy(service, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...args: unknown[]) => {
        const result: unknown = Reflect.apply(member, target, args);
        Promise.resolve(result).catch(logFailure);
        return result;
      };
    },
  });
}
