import type { OpenCv } from './openCv';

/** Plain data that is copied to the job's runtime. */
type ImageJobInput = object & {
  /** The only string that the job may pass to `base64ToMat`. */
  jpegBase64?: string;
};

/** A synchronous worklet that calls only worklets and returns plain data, never a handle. */
export type ImageJob<Input, Result> = (openCv: OpenCv, input: Input) => Result;

export interface ImageJobs {
  /** Runs `job` while no other job is running, then releases every OpenCV buffer. */
  runJob<Input extends ImageJobInput, Result>(
    job: ImageJob<Input, Result>,
    input: Input,
  ): Promise<Result>;
}
