//! Reruns outdated orders against a search index: finds their new matches and schedules a push.

use std::collections::HashSet;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::Serialize;
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries;
use crate::error::ApiResult;
use crate::events::{ServerEvent, publish_event};
use crate::search::{Criteria, SearchIndex};
use crate::state::AppState;

pub struct OutdatedOrder {
    pub id: Uuid,
    pub user_id: Uuid,
    pub criteria: Criteria,
    pub radar: bool,
    pub last_seen_ids: Vec<String>,
    pub new_ids: Vec<String>,
    pub pushed_ids: Vec<String>,
    pub push_due_at: Option<DateTime<Utc>>,
}

#[derive(Serialize)]
pub struct RunOutcome {
    order_id: Uuid,
    total_count: usize,
    new_ids: Vec<String>,
    push_due_at: Option<DateTime<Utc>>,
    /// Set if the order's badge has changed.
    #[serde(skip)]
    user_to_notify: Option<Uuid>,
}

/// Reruns those of `order_ids` that are behind `index`. `transaction` must hold their row locks.
pub async fn rerun_orders(
    state: &AppState,
    transaction: &mut PgConnection,
    index: &Arc<SearchIndex>,
    order_ids: &[Uuid],
) -> ApiResult<()> {
    let revision = index.revision();
    let orders = queries::load_outdated_orders(transaction, order_ids, revision).await?;
    if orders.is_empty() {
        return Ok(());
    }
    let now = state.clock.now();
    let index = Arc::clone(index);
    let search = move || {
        orders
            .into_iter()
            .map(|order| order.compute_outcome(&index, now))
            .collect_vec()
    };
    let outcomes = state.search.run_search(search).await?;
    queries::save_run_outcomes(transaction, &outcomes, revision, now).await?;

    let user_ids = outcomes
        .iter()
        .filter_map(|outcome| outcome.user_to_notify)
        .collect_vec();
    Ok(publish_event(transaction, &user_ids, ServerEvent::OrdersChanged).await?)
}

impl OutdatedOrder {
    fn compute_outcome(&self, index: &SearchIndex, now: DateTime<Utc>) -> RunOutcome {
        let result_ids = self.find_result_ids(index);
        let new_ids = subtract_ids(&result_ids, &self.last_seen_ids);
        RunOutcome {
            order_id: self.id,
            total_count: result_ids.len(),
            push_due_at: self.schedule_push(&new_ids, now),
            user_to_notify: (new_ids.len() != self.new_ids.len()).then_some(self.user_id),
            new_ids: new_ids.into_iter().map(str::to_owned).collect(),
        }
    }

    /// An order that a stricter limit has made invalid matches nothing, and blocks no other order.
    fn find_result_ids<'a>(&self, index: &'a SearchIndex) -> Vec<&'a str> {
        match self.criteria.compile() {
            Ok(criteria) => index.find_matches(&criteria).ids().collect(),
            Err(error) => {
                tracing::warn!(order_id = %self.id, %error, "stored criteria are invalid");
                Vec::new()
            }
        }
    }

    fn schedule_push(&self, new_ids: &[&str], now: DateTime<Utc>) -> Option<DateTime<Utc>> {
        let unpushed_ids = subtract_ids(new_ids, &self.pushed_ids);
        if !self.radar || unpushed_ids.is_empty() {
            None
        } else if subtract_ids(&unpushed_ids, &self.new_ids).is_empty() {
            // The previous run found them all, so a deferred push keeps its time.
            self.push_due_at
        } else {
            Some(now)
        }
    }
}

fn subtract_ids<'a>(ids: &[&'a str], excluded_ids: &[String]) -> Vec<&'a str> {
    let excluded_ids: HashSet<&str> = excluded_ids.iter().map(String::as_str).collect();
    ids.iter()
        .copied()
        .filter(|id| !excluded_ids.contains(id))
        .collect()
}
