/** Reaches the operator as one line, without a stack trace. */
export class OperatorError extends Error {}
