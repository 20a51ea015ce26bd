export const SPRING_CONFIG = { damping: 20, stiffness: 200, mass: 0.6 }
