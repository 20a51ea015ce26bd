// Metro compiles stylesheets. Under Jest, `className` has no effect.
export {}
