use sqlx::{AssertSqlSafe, PgPool};

/// Searches every column of every table for `text`, and returns the table names in order.
pub async fn find_tables_containing(pool: &PgPool, text: &str) -> Vec<String> {
    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
    )
    .fetch_all(pool)
    .await
    .unwrap();
    let mut matching_tables = Vec::new();
    for table in tables {
        let statement = format!("SELECT FROM {table} WHERE strpos({table}::text, $1) > 0");
        let query = sqlx::query(AssertSqlSafe(statement)).bind(text);
        if query.fetch_optional(pool).await.unwrap().is_some() {
            matching_tables.push(table);
        }
    }
    matching_tables
}
