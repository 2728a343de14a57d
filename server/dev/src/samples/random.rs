//! The random draws of the generator. `ChaCha8Rng` gives the same values on every platform.

use rand::distr::uniform::{SampleRange, SampleUniform};
use rand::prelude::*;
use rand_chacha::ChaCha8Rng;

const UNKNOWN_FACT_PROBABILITY: f64 = 0.1;

pub struct Random(ChaCha8Rng);

impl Random {
    pub fn from_seed(seed: u64) -> Self {
        Self(ChaCha8Rng::seed_from_u64(seed))
    }

    pub fn draw_bool(&mut self, probability: f64) -> bool {
        self.0.random_bool(probability)
    }

    pub fn draw_uniform<T: SampleUniform>(&mut self, range: impl SampleRange<T>) -> T {
        self.0.random_range(range)
    }

    /// Draws many small values and few large ones, as sizes are distributed.
    pub fn draw_log_uniform(&mut self, min: f64, max: f64) -> f64 {
        self.draw_uniform(min.ln()..max.ln()).exp()
    }

    pub fn draw_from<T>(&mut self, distribution: &impl Distribution<T>) -> T {
        distribution.sample(&mut self.0)
    }

    pub fn choose_item<T: Copy>(&mut self, items: &[T]) -> T {
        *items.choose(&mut self.0).expect("items is not empty")
    }

    pub fn choose_weighted<T: Copy>(&mut self, weighted_items: &[(T, u32)]) -> T {
        let (item, _) = weighted_items
            .choose_weighted(&mut self.0, |(_, weight)| *weight)
            .expect("weighted_items has a positive weight");
        *item
    }

    /// Includes each item with its own probability.
    pub fn choose_subset<T>(&mut self, items: impl IntoIterator<Item = (T, f64)>) -> Vec<T> {
        items
            .into_iter()
            .filter(|(_, probability)| self.draw_bool(*probability))
            .map(|(item, _)| item)
            .collect()
    }

    /// Makes `fact` unknown about one time in ten.
    pub fn draw_optional<T>(&mut self, fact: T) -> Option<T> {
        (!self.draw_bool(UNKNOWN_FACT_PROBABILITY)).then_some(fact)
    }

    pub fn draw_optional_bool(&mut self, probability: f64) -> Option<bool> {
        let fact = self.draw_bool(probability);
        self.draw_optional(fact)
    }
}
