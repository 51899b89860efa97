export class DiskFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('The device has no room left.', options);
  }
}
