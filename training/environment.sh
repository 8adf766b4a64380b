# Source this file in the activated environment, before any stage. It keeps each process or thread on
# one core, and these XLA and allocator settings make a training step several times as fast.
export OMP_NUM_THREADS=1 NPROC=1
export XLA_FLAGS="--xla_cpu_multi_thread_eigen=false --xla_cpu_prefer_vector_width=512 \
--xla_cpu_experimental_ynn_fusion_type=individual_dot"
export LD_PRELOAD="$CONDA_PREFIX/lib/libjemalloc.so"
export MALLOC_CONF=thp:always,narenas:1,dirty_decay_ms:-1,muzzy_decay_ms:-1,oversize_threshold:0
