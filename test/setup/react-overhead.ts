// React's development build reads the time for every component that it renders. The React Native
// preset makes `performance.now` a mock function, which would record each of these calls.
performance.now = () => Date.now()

// It also captures a stack trace for every element, and Jest raises the limit to 100 frames.
// jest-expo finds the mock of a native module through the stack trace, and fails with 4 frames.
Error.stackTraceLimit = 10
